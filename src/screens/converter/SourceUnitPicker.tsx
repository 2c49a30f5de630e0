import { useState } from 'react';

import { SourceUnitChip } from '../../components/SourceUnitChip';
import { SourceUnitSheet } from '../../components/SourceUnitSheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { sourceUnitChosen } from '../../store/converterSlice';
import { selectSourceUnitId, selectUnits } from '../../store/selectors';

export function SourceUnitPicker() {
  const dispatch = useAppDispatch();
  const sourceUnitId = useAppSelector(selectSourceUnitId);
  const units = useAppSelector(selectUnits);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SourceUnitChip unitId={sourceUnitId} isExpanded={isOpen} onPress={() => setIsOpen(true)} />
      <SourceUnitSheet
        isVisible={isOpen}
        unitIds={units.map(unit => unit.unitId)}
        sourceUnitId={sourceUnitId}
        onClose={() => setIsOpen(false)}
        onChoose={unitId => {
          dispatch(sourceUnitChosen(unitId));
          setIsOpen(false);
        }}
      />
    </>
  );
}
