import { formatCount } from '@/lib/format/format-quantities';

export const signInStrings = {
  signIn: 'Sign in',
  signInOrJoin: 'Sign in or create an account',
  invitation: {
    title: 'Make the museum yours',
    message: 'Save favourites, leave comments and keep your member card to hand.',
  },
  expired: {
    title: 'Please sign in again',
    message: 'Your sign-in has expired. Anything waiting to be sent is safe on this phone.',
  },
  reasons: {
    favourite: { title: 'Keep this work', message: 'Sign in and we’ll add it to your favourites.' },
    comment: { title: 'Join the conversation', message: 'Sign in to leave your comment.' },
  },
  email: 'Email',
  emailPlaceholder: 'name@example.com',
  sendCode: 'Email me a code',
  newHere: 'New here? The same code creates your account.',
  usePassword: 'Use a password instead',
  useCode: 'Use a code instead',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  forgotPassword: 'Forgot your password?',
  resetPassword: {
    title: 'Reset your password',
    message: 'Sign in with an emailed code, then choose a new password.',
  },
  checkEmail: 'Check your email',
  codeSent: (email: string) => `Enter the code that we sent to\n${email}`,
  codeLifetime: (expiresInSec: number) =>
    `It works for ${Math.round(expiresInSec / 60)} minutes. Can’t find it? Look in your junk folder.`,
  code: '6-digit code',
  resend: 'Send a new code',
  resendIn: (remainingSec: number) => `Send a new code in ${remainingSec} s`,
  resent: 'New code sent',
  changeEmail: 'Use a different email',
  welcome: {
    title: 'Your account is ready',
    message: 'What should we call you?',
  },
  newPassword: { title: 'Choose a new password', message: 'You’re signed in.' },
  continue: 'Continue',
  skip: 'Not now',
};

export const profileStrings = {
  title: 'Profile & Membership',
  account: 'Account',
  displayName: 'Display name',
  displayNameHint: 'Other visitors see this name beside your comments.',
  changeName: 'Change name',
  setPassword: 'Set a password',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  currentPasswordHint: 'Leave this empty if you have just signed in with a code.',
  newPassword: 'New password',
  newPasswordHint: 'Use at least 8 characters. Your other devices will be signed out.',
  passwordSaved: 'Password saved',
  save: 'Save',
  signOut: 'Sign out',
  confirmSignOut: 'Yes, sign out',
  signOutAnyway: 'Sign out anyway',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your favourites and searches stay in your account. Your chat with the assistant is cleared.',
  signedOut: 'Signed out',
  unsentWarning: (count: number) =>
    `${formatCount(count, 'change')} ${count === 1 ? 'hasn’t' : 'haven’t'} been sent yet and will be lost if you sign out now.`,
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'This removes your favourites and searches for good, and unlinks any membership. Any comments left lose your name.',
  deleteComments: 'Delete my comments too',
  confirmDelete: 'Delete for good',
  deleted: 'Account deleted',
};

export const youStrings = {
  assistant: 'Assistant',
  dineAndShop: 'Dine & Shop',
  openProfile: 'Opens your profile',
};

export const queueStrings = {
  pending: 'Pending',
  full: { title: 'Too much is waiting to be sent', detail: 'Connect for a moment and try again.' },
  notStored: { title: 'Couldn’t save that', detail: 'Your phone may be full.' },
  refused: {
    setFavourite: 'A favourite couldn’t be saved',
    postComment: 'Your comment wasn’t posted',
  },
};

/** Keyed by the API's error code, where the server makes the same check. */
export const accountErrorStrings = {
  invalid_email: 'Enter an email address such as name@example.com.',
  code_length: 'Enter the 6 digits from the email.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  password_missing: 'Enter your password.',
  invalid_credentials: 'That email and password don’t match. Try again, or use a code.',
  current_password_incorrect:
    'That isn’t your current password. If you’ve forgotten it, sign out and sign in with a code.',
  password_length: 'Use 8 to 128 characters.',
  password_too_common: 'That password is too easy to guess. Choose another.',
  display_name_length: 'Use 1 to 40 characters.',
  display_name_not_allowed: 'That name isn’t allowed. Choose another, and don’t use your email.',
  comment_length: 'Comments must be 1 to 500 characters.',
  comment_filtered: 'This has a word that the museum doesn’t allow. Please reword it.',
  commenting_disabled: 'The museum has turned off comments for your account.',
  comment_not_found: 'That comment has already been removed.',
};

export const requestErrorStrings = {
  mailUnavailable: 'We couldn’t send the email. Check the address and try again shortly.',
  unreachable: 'We couldn’t reach the museum. Check your connection, or try again in a moment.',
  unexpected: 'That didn’t work. Please try again.',
  rateLimited: (waitSec: number) => {
    const wait =
      waitSec < 60
        ? formatCount(waitSec, 'second')
        : formatCount(Math.ceil(waitSec / 60), 'minute');
    return `Too many tries. Please wait ${wait}.`;
  },
};
