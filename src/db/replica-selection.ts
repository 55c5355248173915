import { BUSINESS_TABLE_NAMES, TABLE_NAMES } from '@/domain';
import { sortByKey } from '@/lib/collections';
import type { KeyValueStore } from '@/services/types';

import { FORMAT_VERSION } from './migrations/steps';
import { decodeReplica, readReplicaHeader, readTableTexts, type ReplicaContent } from './replica';

/**
 * `replica_ahead`: the newest replica is unreadable, and the content is an older one's.
 * `conflict`: two equally plausible replicas of one revision hold different records.
 */
export type SelectionStatus =
  'loaded' | 'unreadable' | 'newer_format' | 'replica_ahead' | 'conflict';

/** Decides which replica holds the records. `contents` has a second element only for a conflict. */
export function selectReplicas<Replica extends Pick<KeyValueStore, 'getString'>>(
  replicas: readonly Replica[],
): { status: SelectionStatus; contents: (ReplicaContent & { replica: Replica })[] } {
  const candidates = replicas.flatMap((replica) => {
    const header = readReplicaHeader(replica);
    return header ? { replica, header, texts: readTableTexts(replica) } : [];
  });
  const [newest, ...others] = sortByKey(candidates, ({ header }) => -header.revision);
  if (!newest) return { status: 'unreadable', contents: [] };
  if (newest.header.formatVersion > FORMAT_VERSION) return { status: 'newer_format', contents: [] };

  const differing = others.filter(({ texts }) =>
    TABLE_NAMES.some((name) => texts[name] !== newest.texts[name]),
  );
  const decoded = [newest, ...differing].flatMap(({ replica, header, texts }) => {
    const content = decodeReplica(header, texts);
    return content ? { ...content, replica } : [];
  });
  // Stored totals that disagree with the facts show which copy of a revision was altered.
  const [best, second] = sortByKey(
    decoded.filter(({ revision }) => revision === decoded[0]?.revision),
    ({ isExact }) => Number(!isExact),
  );
  if (!best) return { status: 'unreadable', contents: [] };
  if (
    second?.isExact === best.isExact &&
    BUSINESS_TABLE_NAMES.some((name) => second.texts[name] !== best.texts[name])
  )
    return { status: 'conflict', contents: [best, second] };
  return {
    status: best.revision < newest.header.revision ? 'replica_ahead' : 'loaded',
    contents: [best],
  };
}
