import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { Card, Divided } from '@/components/ui/blocks';
import type { Statement } from '@/lib/practice/statement';

interface Props {
  statements: readonly Statement[];
  note(statement: Statement, index: number): ReactNode;
}

export function StatementList({ statements, note }: Props): ReactNode {
  return (
    <Card tabIndex={0}>
      <Divided>
        {statements.map((statement, i) => (
          <View key={statement.id}>
            <Txt variant="prose">{statement.text}</Txt>
            {note(statement, i)}
          </View>
        ))}
      </Divided>
    </Card>
  );
}
