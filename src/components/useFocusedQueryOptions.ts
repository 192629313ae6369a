import { useIsFocused } from "@react-navigation/native";

/**
 * Pauses a query while its screen is covered, so that its rerun does not delay the visible
 * screen's. The hook keeps its last data, and reruns on focus if it was invalidated.
 */
export function useFocusedQueryOptions(): { skip: boolean } {
  return { skip: !useIsFocused() };
}
