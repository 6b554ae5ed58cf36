import { LESSONS, type LessonSummary } from '@ambo/core/learn/catalog';
import { findCurrentLesson, isLessonUnlocked } from '@ambo/core/learn/learner';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/hooks/account/useUser';
import type { OwnAssignment } from '@/hooks/study/useOwnAssignments';
import { AssignedLessonDetails } from '../study/AssignedLessonDetails';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { LevelPicker } from './LevelPicker';

interface LessonSheetProps {
  lesson: LessonSummary;
  /** The assignments of this lesson. Any of them opens it. */
  assignments: OwnAssignment[];
  onSelectLesson: (lessonId: string) => void;
  onClose: () => void;
}

export function LessonSheet({ lesson, assignments, onSelectLesson, onClose }: LessonSheetProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const currentLesson = findCurrentLesson(user);
  return (
    <Sheet title={lesson.title} onClose={onClose}>
      <Text color="textMuted">{lesson.summary}</Text>
      <AssignedLessonDetails assignments={assignments} />
      {isLessonUnlocked(user, lesson) || assignments.length > 0 || !currentLesson ? (
        <LevelPicker lessonId={lesson.id} onDone={onClose} />
      ) : (
        <>
          <Notice
            icon={Lock}
            message={t('learn.lockedReason', { title: LESSONS[lesson.index - 1]?.title })}
          />
          <Button
            label={t('learn.goToCurrent', { title: currentLesson.title })}
            onPress={() => onSelectLesson(currentLesson.id)}
          />
        </>
      )}
    </Sheet>
  );
}
