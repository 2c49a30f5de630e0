import { ConfirmDialog } from '../components/ConfirmDialog';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { recentsCleared } from '../store/recentsSlice';
import { strings } from '../utils/strings';

type Props = { isVisible: boolean; onClose: () => void };

export function ClearRecentsDialog({ isVisible, onClose }: Props) {
  const dispatch = useAppDispatch();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={strings.recents.confirmTitle}
      body={strings.recents.confirmBody}
      confirmLabel={strings.recents.confirm}
      onCancel={onClose}
      onConfirm={() => {
        dispatch(recentsCleared());
        onClose();
      }}
    />
  );
}
