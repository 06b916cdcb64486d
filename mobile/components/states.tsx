import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { color, space, text } from '@/constants/theme';
import { failureOf } from '@/store/failure';
import { Button } from './button';
import { Icon, type IconName } from './icon';

export function Spinner(): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={color.accent} aria-label="Loading" />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} tint={color.inputEdge} />
      <Text style={[text.strong, styles.centred]}>{title}</Text>
      {message ? <Text style={[text.muted, styles.centred]}>{message}</Text> : null}
      {children}
    </View>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { code, message } = failureOf(error);
  if (code === 'not_found' || code === 'forbidden') {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="Not available"
        message="It has been deleted, or you do not have access to it."
      />
    );
  }
  const retry = <Button size="small" variant="outlined" label="Try again" onPress={onRetry} />;
  return code === 'unreachable' ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not loaded yet"
      message="This will load when you are back online."
    >
      {retry}
    </EmptyState>
  ) : (
    <EmptyState icon="alert-circle-outline" title="This could not be loaded" message={message}>
      {retry}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  centred: { maxWidth: 360, textAlign: 'center' },
});
