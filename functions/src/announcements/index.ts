export { deleteAnnouncement } from './deleteAnnouncement';
export { notifyAnnouncement } from './notifyAnnouncement';
export { pinAnnouncement } from './pinAnnouncement';
export { saveAnnouncement } from './saveAnnouncement';
