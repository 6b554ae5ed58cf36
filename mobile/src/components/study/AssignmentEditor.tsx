import type { Assignment } from '@ambo/core/study/assignment';
import { type AssignmentForm, assignmentFormSchema } from '@ambo/core/study/callables';
import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { LeaveGuard } from '../ui/LeaveGuard';
import { AssignmentFormView } from './AssignmentFormView';
import { LessonPicker } from './LessonPicker';

const DEFAULT_DUE_HOUR = 18;

interface AssignmentEditorProps {
  groupId: string;
  assignments: Assignment[];
  /** The assignment to edit. Without it the editor begins at the lesson picker. */
  stored: Assignment | undefined;
}

function getDefaultValues(stored: Assignment | undefined): AssignmentForm {
  if (stored) return { dueAt: stored.dueAt, note: stored.note };
  return { dueAt: setHours(addWeeks(startOfToday(), 1), DEFAULT_DUE_HOUR).getTime(), note: '' };
}

export function AssignmentEditor({ groupId, assignments, stored }: AssignmentEditorProps): ReactNode {
  const router = useRouter();
  const form = useSchemaForm(assignmentFormSchema, getDefaultValues(stored));
  const [lessonId, setLessonId] = useState(stored?.lessonId);
  const [isSaved, setIsSaved] = useState(false);

  // In an effect, so that the leave guard has unmounted first.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved, router]);

  return (
    <>
      {lessonId ? (
        <AssignmentFormView
          form={form}
          groupId={groupId}
          lessonId={lessonId}
          stored={stored}
          onChangeLesson={() => setLessonId(undefined)}
          onSaved={() => setIsSaved(true)}
        />
      ) : (
        <LessonPicker
          assignedLessonIds={assignments.map((assignment) => assignment.lessonId)}
          onSelect={setLessonId}
        />
      )}
      {form.formState.isDirty && !isSaved && <LeaveGuard />}
    </>
  );
}
