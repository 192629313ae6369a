import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { SearchInput } from "@/components/controls/SearchInput";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { Card } from "@/components/layout/Card";
import { ListBody } from "@/components/layout/ListBody";
import { Screen } from "@/components/layout/Screen";
import { Stack } from "@/components/layout/Stack";
import { Caption, Text } from "@/components/Text";
import { toLocalDate } from "@/domain/calendar";
import { formatDate } from "@/domain/dateText";
import { joinParts } from "@/domain/text";
import type { RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";
import {
  MAX_RESULTS_PER_KIND,
  RESULT_KINDS,
  type SearchResult
} from "@/storage/repositories/search";

import { useSearchDiaryQuery } from "../queries";

const SEARCH_DELAY_MS = 60;

/** Waits for a pause in typing, so that fast typing does not queue a query per keystroke. */
function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

export function SearchScreen({ navigation }: RouteProps<"Search">): ReactNode {
  const today = useToday();
  const [text, setText] = useState("");
  const searchText = useDebouncedText(text.trim());
  const query = useSearchDiaryQuery(searchText || skipToken);

  const openers: Record<SearchResult["kind"], (id: string) => void> = {
    plant: (plantId) => navigation.navigate("Plant", { plantId }),
    strain: (strainId) => navigation.navigate("Strain", { strainId }),
    jar: (jarId) => navigation.navigate("Jar", { jarId }),
    problem: (problemId) => navigation.navigate("Problem", { problemId }),
    entry: (entryId) => navigation.navigate("Entry", { entryId })
  };

  function renderResult({ kind, id, title, detail, at }: SearchResult): ReactElement {
    const caption = joinParts(at && formatDate(toLocalDate(at), today), detail);
    return (
      <Card onPress={() => openers[kind](id)}>
        <Stack gap={2}>
          <Text variant="label" numberOfLines={3}>
            {title}
          </Text>
          {caption !== "" && <Caption numberOfLines={2}>{caption}</Caption>}
        </Stack>
      </Card>
    );
  }

  return (
    <Screen
      title="Search"
      toolbar={
        <SearchInput
          autoFocus
          label="Search your diary"
          value={text}
          onChangeText={setText}
        />
      }
    >
      {searchText === "" ? (
        <EmptyState
          icon="magnify"
          title="Find anything"
          message="Notes, problems, plants, strains and jars."
        />
      ) : (
        <QueryView query={query}>
          {(results) => (
            <ListBody
              gap={8}
              items={results}
              getHeading={({ kind }) => RESULT_KINDS[kind]}
              renderItem={renderResult}
              footer={
                results.length >= MAX_RESULTS_PER_KIND && (
                  <Caption centered>
                    Up to {MAX_RESULTS_PER_KIND} of each kind are shown. Add a word to
                    narrow it down.
                  </Caption>
                )
              }
              empty={
                <EmptyState
                  icon="magnify-close"
                  title="No match"
                  message="Check the spelling, or try fewer words."
                />
              }
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
