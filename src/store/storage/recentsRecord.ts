import * as v from 'valibot';

import { evaluateExpression } from '../../utils/expression';
import { MAX_INPUT_LENGTH } from '../../utils/inputText';
import { isInRange } from '../../utils/pressureInput';
import { convertPressure, UNIT_IDS } from '../../utils/units';
import { isDuplicate, MAX_RECENT_COUNT, type RecentConversion } from '../recentsSlice';
import { selectRecents } from '../selectors';
import { parseValidElements, removeDuplicates, type StoredRecord } from './storedRecord';

const expressionSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_INPUT_LENGTH),
  v.check(expression => evaluateExpression(expression).parseState === 'valid'),
);

const recentSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    createdAt: v.pipe(
      v.string(),
      v.isoTimestamp(),
      v.check(timestamp => !Number.isNaN(Date.parse(timestamp))),
    ),
    sourceUnitId: v.picklist(UNIT_IDS),
    expression: v.fallback(v.nullable(expressionSchema), null),
    inputValue: v.number(),
  }),
  v.check(recent => isInRange(recent.inputValue, recent.sourceUnitId)),
  // `valuePa` is derived, so a damaged one does not invalidate the entry.
  v.transform(recent => ({
    ...recent,
    valuePa: convertPressure(recent.inputValue, recent.sourceUnitId, 'Pa'),
  })),
);

export const recentsRecord: StoredRecord<RecentConversion[]> = {
  key: 'pascaline.recents',

  selectValue: selectRecents,

  toState: recents => ({ recents }),

  toData: recents => (recents.length === 0 ? null : recents),

  parseData: data =>
    removeDuplicates(parseValidElements(recentSchema, data), 'id').slice(0, MAX_RECENT_COUNT),

  mergeValues(stored, current) {
    const oldestAdded = current.at(-1);
    const added =
      oldestAdded && isDuplicate(oldestAdded, stored[0]) ? current.slice(0, -1) : current;
    return [...added, ...stored].slice(0, MAX_RECENT_COUNT);
  },
};
