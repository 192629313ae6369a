import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { QueryScreen } from "@/components/feedback/QueryView";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Row } from "@/components/layout/Stack";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { RecordMenu } from "@/components/sheets/RecordMenu";
import { useDisclosure } from "@/components/useDisclosure";
import { sumBy } from "@/domain/collections";
import { averageProfiles, hasRatings } from "@/domain/harvest/profile";
import { describeStrain } from "@/domain/strain";
import { ProfileCard } from "@/features/harvest/components/ProfileCard";
import { YieldCard } from "@/features/harvest/components/YieldCard";
import { useStackNavigation, type RouteProps } from "@/routes";
import type { StrainDetail } from "@/services/genetics/strains";

import { FamilyTree } from "../components/FamilyTree";
import { LotCard } from "../components/LotCard";
import { LotSheet } from "../components/LotSheet";
import { PollinationCard } from "../components/PollinationCard";
import { SiblingTable } from "../components/SiblingTable";
import { StrainSheet } from "../components/StrainSheet";
import { useDeleteStrainMutation, useGetStrainQuery } from "../queries";

export function StrainScreen({ route }: RouteProps<"Strain">): ReactNode {
  const query = useGetStrainQuery(route.params.strainId);
  return (
    <QueryScreen title="Strain" query={query}>
      {(detail) => <StrainPage {...detail} />}
    </QueryScreen>
  );
}

function StrainPage({
  strain,
  tree,
  offspring,
  lots,
  jars,
  plants,
  pollinations
}: StrainDetail): ReactNode {
  const navigation = useStackNavigation();
  const editSheet = useDisclosure();
  const lotSheet = useDisclosure();
  const [deleteStrain] = useDeleteStrainMutation();

  return (
    <Screen
      overline={describeStrain(strain)}
      title={strain.name}
      actions={
        <RecordMenu
          noun="strain"
          onEdit={editSheet.open}
          deletion={{
            name: strain.name,
            message: "It is removed from your library.",
            deleteRecord: () => deleteStrain(strain.id)
          }}
        />
      }
    >
      <ScrollBody>
        <Tiles>
          <Tile
            label="Seeds"
            value={String(
              sumBy(lots, ({ kind, quantity }) => (kind === "seed" ? quantity : 0))
            )}
          />
          <Tile label="Plants" value={String(plants.length)} />
          {strain.breeder !== "" && <Tile label="Breeder" value={strain.breeder} />}
        </Tiles>
        <Card
          title="Family tree"
          subtitle={tree.parents.length === 0 ? "No parents recorded" : undefined}
        >
          {tree.parents.length > 0 ? (
            <FamilyTree root={tree} />
          ) : (
            <Button variant="outlined" label="Add parents" onPress={editSheet.open} />
          )}
        </Card>
        {offspring.length > 0 && (
          <Card title="Offspring">
            <Row wrap>
              {offspring.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  onPress={() => navigation.push("Strain", { strainId: id })}
                />
              ))}
            </Row>
          </Card>
        )}
        <YieldCard plants={plants} />
        {jars.some(hasRatings) && (
          <ProfileCard title="Mean profile" profile={averageProfiles(jars)} />
        )}
        {plants.length > 0 && <SiblingTable plants={plants} />}
        {pollinations.map((pollination) => (
          <PollinationCard key={pollination.id} pollination={pollination} />
        ))}
        {lots.map((lot) => (
          <LotCard key={lot.id} lot={lot} />
        ))}
        <Button
          variant="outlined"
          icon="plus"
          label="Add seeds or pollen"
          onPress={lotSheet.open}
        />
      </ScrollBody>
      {editSheet.isOpen && <StrainSheet record={strain} onClose={editSheet.close} />}
      {lotSheet.isOpen && (
        <LotSheet template={{ strainId: strain.id }} onClose={lotSheet.close} />
      )}
    </Screen>
  );
}
