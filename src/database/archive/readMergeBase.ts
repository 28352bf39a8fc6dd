import { eq, sql } from 'drizzle-orm';

import type { MergeBase } from '../../domain/archive/planMerge';
import { listSeries } from '../billSeries';
import type { Session } from '../openDatabase';
import { billDetails } from '../schema/details';
import { deadlineEvents, documents } from '../schema/documents';

export async function readMergeBase(session: Session): Promise<MergeBase> {
  const versions = await session
    .select({
      id: documents.id,
      updatedAt: documents.updatedAt,
      seriesId: billDetails.seriesId,
      periodIndex: billDetails.periodIndex,
      isGenerated: sql`coalesce(${billDetails.isGenerated}, 0)`.mapWith(Boolean),
    })
    .from(documents)
    .leftJoin(billDetails, eq(billDetails.documentId, documents.id));
  return {
    versions,
    billSeries: await listSeries(session),
    deadlineEvents: await session.select().from(deadlineEvents),
  };
}
