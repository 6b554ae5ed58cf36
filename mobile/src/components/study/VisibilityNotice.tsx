import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

/** Tells a member what their leaders can see. */
export function VisibilityNotice(): ReactNode {
  return <Notice icon={Eye} message={useTranslation().t('study.visibility')} />;
}
