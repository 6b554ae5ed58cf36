export { addFriend } from './addFriend';
export { getFriendList } from './getFriendList';
export { previewFriend } from './previewFriend';
export { removeFriend } from './removeFriend';
export { replaceFriendCode } from './replaceFriendCode';
