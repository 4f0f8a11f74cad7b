import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, themedStyles } from '@/lib/theme';
import { useFocusedFieldInView } from '../hooks/useFocusedFieldInView';
import { useIsWriting } from '../hooks/useWrite';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Something was typed: closing asks first. */
  dirty?: boolean;
  /** Its action is under way, and closing would not stop it. */
  busy?: boolean;
  /** False gives the full height to a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** Costs nothing until it is first opened. From then on it stays, so that it can fade out. */
export function Sheet(props: Props) {
  const [wasOpened, setWasOpened] = useState(props.visible);
  if (props.visible && !wasOpened) setWasOpened(true);
  return wasOpened ? <OpenedSheet {...props} /> : null;
}

function OpenedSheet({ visible, title, onClose, dirty, busy, scroll = true, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focusedFieldInView = useFocusedFieldInView();
  const [asking, setAsking] = useState(false);
  const writing = useIsWriting();
  const mustWait = busy || (dirty && writing);
  const requestClose = () => {
    if (mustWait) return;
    if (dirty) setAsking(true);
    else onClose();
  };
  const discard = () => {
    setAsking(false);
    onClose();
  };
  const content = [styles.content, { paddingBottom: insets.bottom + space.xl }];

  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={requestClose}
        />
        <View onAccessibilityEscape={requestClose} style={[styles.sheet, !scroll && styles.fill]}>
          <View style={styles.header}>
            <AppText variant="figure" heading={2} style={styles.fill}>
              {asking ? t('discard.title') : title}
            </AppText>
            {!asking && (
              <IconButton
                bare
                icon="close"
                label={t('close')}
                disabled={mustWait}
                onPress={requestClose}
              />
            )}
          </View>
          {asking && (
            <View style={content}>
              <AppText color="muted">{t('discard.message')}</AppText>
              <Button variant="danger" label={t('discard.confirm')} onPress={discard} />
              <Button
                variant="secondary"
                label={t('discard.keep')}
                onPress={() => setAsking(false)}
              />
            </View>
          )}
          {/* Hidden, not unmounted, so that what was typed survives the question. */}
          {scroll ? (
            <ScrollView
              {...focusedFieldInView}
              keyboardShouldPersistTaps="handled"
              style={asking && styles.hidden}
              contentContainerStyle={content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[content, styles.fill, asking && styles.hidden]}>{children}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.lg,
    paddingBottom: space.sm,
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  content: { paddingHorizontal: space.xl, gap: space.lg },
  fill: { flex: 1 },
  hidden: { display: 'none' },
}));
