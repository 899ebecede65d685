import { expect, test } from '../support/fixtures';
import { pickGuard } from '../support/sessionFlow';

// The preview has no keyboard. A smaller screen shrinks the form as the keyboard does.
test('the focused field stays in view when the form shrinks', async ({ company, phone }) => {
  await company.addGuard();
  await company.addCourse();
  await phone.signIn(company.instructor);
  await pickGuard(phone);
  await phone.getField('Caliber').focus();

  await phone.setScreenSize('small');

  await expect(phone.getField('Caliber')).toBeInViewport({ ratio: 0.99 });
});
