import { getDownloadStatus } from "@/services/downloads/downloadState";

import { createFakeAdapters } from "./fakes/fakeAdapters";
import { advanceTime, createLesson, openSession } from "./session";

export async function openPhone(adapters = createFakeAdapters()) {
  const { services, server, sessionManager } = await openSession(adapters);
  const { downloads } = services;
  return {
    adapters,
    server,
    services,
    sessionManager,
    downloads,
    fileStore: adapters.fileStore,
    directory: adapters.fileStore.getDirectory(services.userId, "downloads"),
    getStatus: (lessonId: string) => getDownloadStatus(downloads.store.getState(), lessonId),
    getToast: () => services.toasts.store.getState().toast,
    async download(...lessonIds: string[]) {
      await downloads.requestDownloads(lessonIds);
      await advanceTime(0);
    },
    async setNetwork(state: { isOnline?: boolean; isCellular?: boolean }) {
      adapters.networkMonitor.setState(state);
      await advanceTime(0);
    },
  };
}

export async function openPhoneWithLesson() {
  const phone = await openPhone();
  return { ...phone, lessonId: await createLesson(phone.services) };
}
