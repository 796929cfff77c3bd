import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { createContext, useContext } from "react";

import type { Profile, ProfileSettings } from "@/src/domain/records";
import { findProfile, saveProfile } from "@/src/storage/profiles";

import { useRecordMutation, useRecordQuery } from "./useRecords";

export const ProfileContext = createContext<Profile | null>(null);

/** The data is null until Instrument Setup is complete. */
export function useProfileQuery(): UseQueryResult<Profile | null> {
  return useRecordQuery(["profile"], findProfile, { throwOnError: true });
}

/** For the screens that come after Instrument Setup. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error("useProfile was called before the profile was created");
  return profile;
}

export function useSaveProfile(): UseMutationResult<void, Error, ProfileSettings> {
  return useRecordMutation(saveProfile);
}
