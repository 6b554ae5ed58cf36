import { getLessonSummary } from '@ambo/core/learn/catalog';
import { isAssignmentCompleted } from '@ambo/core/study/assignment';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/hooks/account/useUser';
import { useDueLabel } from '@/hooks/study/useDueLabel';
import type { OwnAssignment } from '@/hooks/study/useOwnAssignments';
import { TaskCard } from '../learn/TaskCard';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { LessonBadge } from './LessonBadge';

export interface PendingAssignmentsProps {
  /** The earliest due first. */
  assignments: OwnAssignment[];
  onSelectLesson: (lessonId: string) => void;
}

/** One card on Learn for the assignments that are not completed. With several, it opens their list. */
export function PendingAssignments({ assignments, onSelectLesson }: PendingAssignmentsProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const getDueLabel = useDueLabel();
  const [isListOpen, setIsListOpen] = useState(false);
  const pending = assignments.filter((assignment) => !isAssignmentCompleted(user, assignment));
  const [next] = pending;
  if (!next) return null;

  const { title } = getLessonSummary(next.lessonId);
  const cardTitle = t('study.pending', { count: pending.length, title });
  const dueLabel = getDueLabel(next.dueAt);
  if (pending.length === 1) {
    return (
      <TaskCard
        icon={GraduationCap}
        title={cardTitle}
        status={dueLabel}
        onPress={() => onSelectLesson(next.lessonId)}
      />
    );
  }
  return (
    <>
      <TaskCard
        icon={GraduationCap}
        title={cardTitle}
        status={`${title} · ${dueLabel}`}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <Sheet title={cardTitle} onClose={() => setIsListOpen(false)}>
          <ListGroup>
            {pending.map(({ id, lessonId, groupName, dueAt }) => (
              <ListRow
                key={id}
                leading={<LessonBadge lesson={getLessonSummary(lessonId)} />}
                title={getLessonSummary(lessonId).title}
                subtitle={`${groupName} · ${getDueLabel(dueAt)}`}
                onPress={() => {
                  setIsListOpen(false);
                  onSelectLesson(lessonId);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
