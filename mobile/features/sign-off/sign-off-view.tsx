import { describeSignOff, type SignOff } from '@yardline/domain/sign-off';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { space, text } from '@/constants/theme';
import { Signature } from './signature';

export function SignOffView({ signOff }: { signOff: SignOff }): ReactNode {
  return (
    <View style={styles.signOff}>
      {signOff.outcome === 'signed' && signOff.statement ? (
        <Text style={text.body}>{signOff.statement}</Text>
      ) : null}
      {signOff.outcome === 'signed' && (
        <Signature strokes={signOff.strokes} label={`Signature of ${signOff.name}`} />
      )}
      <Text style={text.body}>{describeSignOff(signOff)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ signOff: { maxWidth: 360, gap: space.sm } });
