import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Toast } from '../components/Toast';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { useContentArea } from '../hooks/useContentArea';
import { deletionUndone } from '../store/recentsSlice';
import { selectToast } from '../store/selectors';
import { toastDismissed } from '../store/toastSlice';
import { sizes } from '../utils/theme';

const TOAST_DURATION_MS = 2500;
const UNDO_TOAST_DURATION_MS = 6000;

/** Shows, announces and dismisses the store's toast while the enclosing screen has the focus. */
export function ScreenToast({ isOverTopBar = false }: { isOverTopBar?: boolean }) {
  const dispatch = useAppDispatch();
  const { content, isVisible } = useAppSelector(selectToast);
  const { padding } = useContentArea(sizes.sheetWidth);
  const isShown = useIsFocused() && isVisible;

  useEffect(() => {
    if (!isShown || !content) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    const duration = content.deletedRecent ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(() => dispatch(toastDismissed()), duration);
    return () => clearTimeout(timeout);
  }, [content, isShown, dispatch]);

  if (!content) {
    return null;
  }
  const { deletedRecent } = content;
  return (
    <View style={[styles.layer, isOverTopBar ? styles.top : [styles.bottom, padding]]}>
      <Toast
        content={content}
        isVisible={isShown}
        isOverTopBar={isOverTopBar}
        onUndo={deletedRecent && (() => dispatch(deletionUndone(deletedRecent)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
