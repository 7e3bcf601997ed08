import { colors, fonts } from '@/constants/theme';
import type { Toast } from '@/device/device-services';

const TOAST_DURATION_MS = 2000;

export const browserToast: Toast = {
  show(message) {
    const element = document.createElement('div');
    element.role = 'status';
    element.className = 'preview-toast';
    element.textContent = message;
    element.style.cssText = `position:fixed;z-index:10000;left:24px;right:24px;bottom:130px;width:fit-content;margin:auto;padding:10px 18px;border-radius:22px;pointer-events:none;background:${colors.textPrimary};color:${colors.canvas};font:14px/20px ${fonts.sansMedium}`;
    document.querySelector('.preview-toast')?.remove();
    document.body.append(element);
    setTimeout(() => element.remove(), TOAST_DURATION_MS);
  },
};
