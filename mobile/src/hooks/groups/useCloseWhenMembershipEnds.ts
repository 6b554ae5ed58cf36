import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/device/toast';

/** Returns to the Groups list when `isActive` turns false. A covered screen waits for focus. */
export function useCloseWhenMembershipEnds(isActive: boolean): void {
  const { t } = useTranslation();
  const router = useRouter();
  const isFocused = useIsFocused();
  const wasActive = useRef(false);

  useEffect(() => {
    if (isActive) {
      wasActive.current = true;
    } else if (wasActive.current && isFocused) {
      wasActive.current = false;
      showToast(t('groups.membershipEnded'));
      router.dismissTo('/groups');
    }
  }, [isActive, isFocused, router, t]);
}
