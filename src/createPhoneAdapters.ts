import { NativeDatePicker } from "@/src/components/manual-log/NativeDatePicker";
import type { Adapters } from "@/src/services/appServices";
import { createExpoAudioOutput } from "@/src/services/audio/expoAudioOutput";
import { createExpoMicrophone } from "@/src/services/audio/expoMicrophone";
import { createExpoRecordingFiles } from "@/src/services/audio/expoRecordingFiles";
import { createPhoneIdentityProviders } from "@/src/services/auth/phoneProviders";
import { secureTokenStore } from "@/src/services/auth/secureTokenStore";
import { createServerBilling } from "@/src/services/billing/serverBilling";
import { systemClock } from "@/src/services/clock";
import { getAppConfig } from "@/src/services/config";
import { createNetInfoNetworkStatus } from "@/src/services/netInfoNetworkStatus";
import { openExpoSqliteConnection } from "@/src/storage/expoSqliteConnection";

export function createPhoneAdapters(): Adapters {
  return {
    apiBaseUrl: getAppConfig().apiBaseUrl,
    clock: systemClock,
    networkStatus: createNetInfoNetworkStatus(),
    tokenStore: secureTokenStore,
    microphone: createExpoMicrophone(),
    audioOutput: createExpoAudioOutput(),
    recordingFiles: createExpoRecordingFiles(),
    DatePicker: NativeDatePicker,
    openConnection: openExpoSqliteConnection,
    createBilling: createServerBilling,
    createIdentityProviders: createPhoneIdentityProviders,
  };
}
