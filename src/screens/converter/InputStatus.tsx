import { InputMessageLine } from '../../components/InputMessageLine';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAnnouncement, selectInputMessage } from '../../store/selectors';

export function InputStatus() {
  const message = useAppSelector(selectInputMessage);
  useAnnouncement(useAppSelector(selectAnnouncement));
  return <InputMessageLine message={message} />;
}
