import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { SearchInput } from "@/components/controls/SearchInput";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { Card } from "@/components/layout/Card";
import { ListBody } from "@/components/layout/ListBody";
import { IconTile } from "@/components/layout/ListRow";
import { Row, Stack } from "@/components/layout/Stack";
import { useDisclosure } from "@/components/useDisclosure";
import { useFocusedQueryOptions } from "@/components/useFocusedQueryOptions";
import { describeStrain } from "@/domain/strain";
import { joinParts, normalizeText } from "@/domain/text";
import { useStackNavigation } from "@/routes";

import { useListStrainsQuery } from "../queries";
import { StrainSheet } from "./StrainSheet";

export function StrainsSection(): ReactNode {
  const navigation = useStackNavigation();
  const query = useListStrainsQuery(undefined, useFocusedQueryOptions());
  const sheet = useDisclosure();
  const [searchText, setSearchText] = useState("");
  const searchKey = normalizeText(searchText);

  return (
    <>
      <QueryView query={query}>
        {(strains) => (
          <ListBody
            gap={8}
            items={
              searchKey
                ? strains.filter(({ name, breeder }) =>
                    normalizeText(`${name} ${breeder}`).includes(searchKey)
                  )
                : strains
            }
            header={
              strains.length > 0 && (
                <Row>
                  <Stack fill>
                    <SearchInput
                      label="Search strains"
                      value={searchText}
                      onChangeText={setSearchText}
                    />
                  </Stack>
                  <IconButton
                    filled
                    icon="plus"
                    label="Add a strain"
                    onPress={sheet.open}
                  />
                </Row>
              )
            }
            renderItem={(strain) => (
              <Card
                leading={
                  <IconTile
                    icon={(strain.motherId ?? strain.fatherId) ? "family-tree" : "dna"}
                  />
                }
                title={strain.name}
                subtitle={joinParts(describeStrain(strain), strain.breeder)}
                onPress={() => navigation.navigate("Strain", { strainId: strain.id })}
              />
            )}
            empty={
              strains.length > 0 ? (
                <EmptyState
                  icon="magnify"
                  title="No strain matches"
                  message="Try part of its name, or its breeder."
                />
              ) : (
                <EmptyState
                  icon="dna"
                  title="No strains yet"
                  message="Keep each strain's parents, seeds and past runs in one place."
                  action={{ label: "Add a strain", onPress: sheet.open }}
                />
              )
            }
          />
        )}
      </QueryView>
      {sheet.isOpen && <StrainSheet onClose={sheet.close} />}
    </>
  );
}
