import { useCallback } from 'react';

import { ResultList } from '../../components/ResultList';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { copyRow } from '../../store/clipboardThunks';
import { tapRow } from '../../store/inputThunks';
import { selectIsDimmed, selectRows, selectSourceUnitId } from '../../store/selectors';
import type { ConverterLayout } from '../../utils/converterLayout';
import type { UnitId } from '../../utils/units';

export function Results({ layout }: { layout: ConverterLayout }) {
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectRows);
  const sourceUnitId = useAppSelector(selectSourceUnitId);
  const isDimmed = useAppSelector(selectIsDimmed);
  const handlePress = useCallback((unitId: UnitId) => dispatch(tapRow(unitId)), [dispatch]);
  const handleCopy = useCallback((unitId: UnitId) => void dispatch(copyRow(unitId)), [dispatch]);

  return (
    <ResultList
      rows={rows}
      sourceUnitId={sourceUnitId}
      isDimmed={isDimmed}
      width={layout.columnWidth}
      rowHeight={layout.rowHeight}
      isLarge={layout.kind === 'tablet'}
      onPress={handlePress}
      onCopy={handleCopy}
    />
  );
}
