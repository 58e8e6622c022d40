import type { ParentNotice } from '@ksg/core';
import { useEffect } from 'react';
import { noticesApi } from '@/lib/api/noticesApi';
import { showAlert } from '@/lib/notices/deviceAlerts';
import { localNotifier } from '@/lib/notices/notifier';
import { useAppDispatch } from './useAppDispatch';

const MOST_IN_AN_ALERT = 3;

function alertText(notices: ParentNotice[]): string {
  const lines = notices.slice(-MOST_IN_AN_ALERT).map(({ text }) => text);
  const more = notices.length - lines.length;
  return [...lines, ...(more > 0 ? [`and ${more} more in Notices`] : [])].join('\n');
}

/** Keeps a parent's notices fresh, and announces those that come while the app is open. */
export function useNoticeAlerts(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const notifier = localNotifier(async () => {
      const { isSuccess, data } = await dispatch(
        noticesApi.endpoints.getNotices.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
      return isSuccess ? data : undefined;
    });
    notifier.register().catch(console.error);
    return notifier.onReceive((notices) => {
      dispatch(noticesApi.util.invalidateTags(['Goals']));
      showAlert(alertText(notices)).catch(console.error);
    });
  }, [dispatch]);
}
