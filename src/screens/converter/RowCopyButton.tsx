import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';

import { IconButton } from '../../components/IconButton';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { copyRow } from '../../store/clipboardThunks';
import { selectHasRowValue } from '../../store/selectors';
import { strings } from '../../utils/strings';
import { sizes } from '../../utils/theme';
import type { UnitId } from '../../utils/units';

export const RowCopyButton = memo(function RowCopyButton({ unitId }: { unitId: UnitId }) {
  const dispatch = useAppDispatch();
  const hasValue = useAppSelector(selectHasRowValue);
  return (
    <IconButton
      icon={Copy}
      size={sizes.smallIcon}
      label={strings.converter.getCopyLabel(unitId)}
      disabled={!hasValue}
      onPress={() => void dispatch(copyRow(unitId))}
    />
  );
});
