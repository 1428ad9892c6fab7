import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/text/txt';
import { Card, Divider } from '@/components/ui/blocks';
import type { Statement } from '@/lib/practice/statement';

interface Props {
  statements: readonly Statement[];
  note(statement: Statement, index: number): ReactNode;
}

export function StatementList({ statements, note }: Props): ReactNode {
  return (
    <Card tabIndex={0}>
      {statements.map((statement, i) => (
        <Fragment key={statement.id}>
          {i > 0 && <Divider />}
          <View>
            <Txt variant="prose">{statement.text}</Txt>
            {note(statement, i)}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
