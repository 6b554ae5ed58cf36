import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { THEME_COLORS } from '@/constants/colors';
import type { Choice } from './createChoice';

const colors = THEME_COLORS.light;

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: colors.shade },
  dialog: { borderRadius: 18, padding: 20, backgroundColor: colors.surface },
  title: { fontSize: 18, fontWeight: '600', color: colors.text, paddingBottom: 12 },
  option: { minHeight: 52, justifyContent: 'center', borderTopWidth: 1, borderColor: colors.border },
  label: { fontSize: 16, color: colors.text },
});

interface ChoiceDialogProps<Option> {
  title: string;
  choice: Choice<Option>;
  options: readonly Option[];
}

export function ChoiceDialog<Option extends { label: string }>({
  title,
  choice,
  options,
}: ChoiceDialogProps<Option>): ReactNode {
  const { resolve } = useStore(choice.store);
  if (!resolve) return null;
  return (
    <Modal transparent onRequestClose={() => resolve(null)}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{title}</Text>
          {[...options, null].map((option, index) => (
            <Pressable key={index} role="button" style={styles.option} onPress={() => resolve(option)}>
              <Text style={styles.label}>{option?.label ?? 'Dismiss'}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}
