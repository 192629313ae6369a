import growsAndJournal from "./0000_grows_and_journal.sql";
import photosAndProblems from "./0001_photos_and_problems.sql";

/** In order. A database's `user_version` is the number of scripts applied to it. */
export const MIGRATIONS: string[] = [growsAndJournal, photosAndProblems];
