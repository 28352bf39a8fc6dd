import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

// Android repeats the original intent when it restores an activity or starts it from Recents,
// which would import the same file again.
const DISCARD_REPEATED_INTENT = {
  tag: 'discard-repeated-intent',
  anchor: /super\.onCreate\(/,
  offset: 0,
  newSrc: `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`,
};

// React Native drops an intent that arrives while it is starting, as happens when the user opens a
// file after Android has terminated the process but kept the task.
const KEEP_NEW_INTENT = {
  tag: 'keep-new-intent',
  anchor: /class MainActivity/,
  offset: 1,
  newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
};

/** Makes `Linking.getInitialURL` return the file that the user has just opened, and no older one. */
const withCurrentLaunchIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    for (const insertion of [DISCARD_REPEATED_INTENT, KEEP_NEW_INTENT]) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });

export default withCurrentLaunchIntent;
