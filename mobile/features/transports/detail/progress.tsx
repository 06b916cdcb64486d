import type { TransportDetail } from '@yardline/domain/transport';
import type { TransportHandovers } from '@yardline/domain/transport-handovers';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Section } from '@/components/section';
import { color, layout, space, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { milestonesOf } from './milestones';

const MARKS = {
  reached: { name: 'checkmark-circle', tint: color.success },
  current: { name: 'radio-button-on', tint: color.accent },
  ahead: { name: 'ellipse-outline', tint: color.inputEdge },
  stopped: { name: 'close-circle', tint: color.danger },
} as const;

const FINDING_MARK = { name: 'alert-circle', tint: color.warning } as const;

interface ProgressProps {
  transport: TransportDetail;
  evidence: TransportHandovers | undefined;
}

export function Progress({ transport, evidence }: ProgressProps): ReactNode {
  const milestones = milestonesOf(transport, evidence, useTimeFormat(transport.timezone));
  return (
    <Section title="Progress">
      <Card testID="progress">
        <View>
          {milestones.map(({ title, detail, state, deviation, finding }, index) => {
            const isLast = index === milestones.length - 1;
            return (
              <View key={title} style={styles.milestone}>
                <View style={styles.rail}>
                  <Icon {...(finding ? FINDING_MARK : MARKS[state])} />
                  {!isLast && <View style={[styles.line, state === 'reached' && styles.passed]} />}
                </View>
                <View style={[layout.fill, !isLast && styles.spaced]}>
                  <Text style={[text.strong, state === 'ahead' && styles.ahead]}>
                    {title}
                    {deviation && <Text style={styles.warning}>{`  ${deviation}`}</Text>}
                  </Text>
                  <Text style={text.muted}>{detail}</Text>
                  {finding && <Text style={styles.warning}>{finding}</Text>}
                </View>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  milestone: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: color.rule },
  passed: { backgroundColor: color.success },
  spaced: { paddingBottom: space.md },
  ahead: { color: color.mutedBright },
  warning: { color: color.warning, fontSize: 14 },
});
