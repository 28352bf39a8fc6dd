import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Image } from 'expo-image';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';

import { recropPhoto } from '../../actions/capture/photos';
import { Button } from '../../components/Button';
import { DarkScreen } from '../../components/layout/DarkScreen';
import { FittedBox } from '../../components/layout/FittedBox';
import { ButtonRow, Footer } from '../../components/layout/Footer';
import { StackHeader } from '../../components/layout/Headers';
import { rotateCorners, WHOLE_IMAGE } from '../../domain/cropping';
import type { Size } from '../../domain/geometry';
import { useActionContext } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { CropOverlay, HANDLE_SIZE } from './CropOverlay';
import { useDraftFiles } from './useDraftFiles';

function rotateSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

function RotatedImage({
  uri,
  degrees,
  size,
}: {
  uri: string;
  degrees: number;
  size: Size;
}): ReactNode {
  const { t } = useLocale();
  const unrotated = rotateSize(size, degrees);
  const position = {
    left: (size.width - unrotated.width) / 2,
    top: (size.height - unrotated.height) / 2,
  };
  return (
    <Image
      source={uri}
      accessibilityLabel={t('pages.photo')}
      cachePolicy="memory"
      style={{
        position: 'absolute',
        ...position,
        ...unrotated,
        transform: [{ rotate: `${degrees}deg` }],
      }}
    />
  );
}

export function CropScreen({ navigation, route }: ScreenProps<'Crop'>): ReactNode {
  const { draftId, fileIndex } = route.params;
  const { t } = useLocale();
  const context = useActionContext();
  const { files, replaceFile } = useDraftFiles(draftId);
  // Stays as it was while the screen closes, although the draft then has its replacement.
  const [file] = useState(files[fileIndex]);
  const initialCorners = file?.crop?.corners ?? WHOLE_IMAGE;
  const [corners, setCorners] = useState(initialCorners);
  const [degrees, setDegrees] = useState(0);
  const [isApplying, setIsApplying] = useState(false);
  if (!file) throw new Error(`Draft ${draftId} has no file at fileIndex ${fileIndex}`);
  const original = file.crop?.original ?? file;

  function rotateClockwise(): void {
    setDegrees((degrees + 90) % 360);
    setCorners(rotateCorners);
  }

  const applyChanges = async (): Promise<void> => {
    if (degrees !== 0 || !isEqual(corners, initialCorners)) {
      setIsApplying(true);
      const cropping = recropPhoto(
        context,
        file,
        degrees,
        isEqual(corners, WHOLE_IMAGE) ? null : corners,
      );
      await replaceFile(file, await cropping.finally(() => setIsApplying(false)));
    }
    navigation.goBack();
  };

  return (
    <DarkScreen>
      <StackHeader exit="close" title={t('pages.cropTitle')} />
      <FittedBox
        proportions={rotateSize(original, degrees)}
        margin={HANDLE_SIZE / 2}
        renderContent={(size) => (
          <>
            <RotatedImage uri={original.uri} degrees={degrees} size={size} />
            <CropOverlay size={size} corners={corners} setCorners={setCorners} />
          </>
        )}
      />
      <Footer>
        <ButtonRow>
          <Button
            variant="plain"
            icon={RotateCw}
            label={t('pages.rotate')}
            onPress={rotateClockwise}
          />
          <Button
            variant="plain"
            icon={Maximize}
            label={t('pages.undoCrop')}
            onPress={() => setCorners(WHOLE_IMAGE)}
          />
        </ButtonRow>
        <Button label={t('common.done')} isBusy={isApplying} onPress={applyChanges} />
      </Footer>
    </DarkScreen>
  );
}
