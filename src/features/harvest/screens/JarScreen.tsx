import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { QueryScreen } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Row } from "@/components/layout/Stack";
import { RecordMenu } from "@/components/sheets/RecordMenu";
import { Caption } from "@/components/Text";
import { useDisclosure } from "@/components/useDisclosure";
import { formatDateTime } from "@/domain/dateText";
import { getCureDay } from "@/domain/harvest/jar";
import { joinParts } from "@/domain/text";
import { useStackNavigation, type RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";

import { BurpLog } from "../components/BurpLog";
import { JarHumidityChart } from "../components/JarHumidityChart";
import { JarProfileCard } from "../components/JarProfileCard";
import { JarSheet } from "../components/JarSheet";
import { JarStatusCard } from "../components/JarStatusCard";
import {
  useDeleteJarMutation,
  useGetJarQuery,
  useSetJarStatusMutation,
  type JarDetail
} from "../queries";

export function JarScreen({ route }: RouteProps<"Jar">): ReactNode {
  const query = useGetJarQuery(route.params.jarId);
  return (
    <QueryScreen title="Jar" query={query}>
      {(detail) => <JarPage {...detail} />}
    </QueryScreen>
  );
}

function JarPage({ jar, burps }: JarDetail): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const editSheet = useDisclosure();
  const { runMutation } = useFeedback();
  const [setStatus] = useSetJarStatusMutation();
  const [deleteJar] = useDeleteJarMutation();
  const { id, label } = jar;
  const isCuring = jar.status === "curing";

  return (
    <Screen
      overline={isCuring ? `Curing · day ${getCureDay(jar, today)}` : "Cured"}
      title={label}
      actions={
        <>
          <IconButton
            icon="qrcode"
            label="Print label"
            onPress={() => navigation.navigate("Labels", { jarId: id })}
          />
          <RecordMenu
            noun="jar"
            onEdit={editSheet.open}
            deletion={{
              name: label,
              message:
                "Its burp log and profile go with it, and its weight no longer counts toward any yield.",
              deleteRecord: () => deleteJar(id)
            }}
          />
        </>
      }
    >
      <ScrollBody>
        <JarStatusCard jar={jar} burps={burps} />
        <Row wrap>
          <Button
            fill
            variant="outlined"
            label="Weight and interval"
            onPress={editSheet.open}
          />
          <Button
            fill
            variant="outlined"
            label={isCuring ? "Mark cured" : "Back to curing"}
            onPress={() =>
              runMutation(
                setStatus({ jarIds: [id], status: isCuring ? "cured" : "curing" })
              )
            }
          />
        </Row>
        <JarProfileCard jar={jar} />
        <JarHumidityChart burps={burps} />
        {burps.length > 0 && <BurpLog burps={burps} />}
        <Caption centered>
          {joinParts(
            `Sealed ${formatDateTime(jar.sealedAt, today)}`,
            jar.strainName,
            jar.plantNames.length > 0 && `from ${jar.plantNames.join(", ")}`
          )}
        </Caption>
      </ScrollBody>
      {editSheet.isOpen && <JarSheet record={jar} onClose={editSheet.close} />}
    </Screen>
  );
}
