import { getLessonSummary } from '@ambo/core/learn/catalog';
import type { Assignment } from '@ambo/core/study/assignment';
import type { ReactNode } from 'react';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { AssignmentHeading } from './AssignmentHeading';
import { LeaderNote } from './LeaderNote';

export function AssignmentOverview({
  assignment,
  children,
}: {
  assignment: Assignment;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <AssignmentHeading assignment={assignment} />
      <Text color="textMuted">{getLessonSummary(assignment.lessonId).summary}</Text>
      <LeaderNote note={assignment.note} />
      {children}
    </Card>
  );
}
