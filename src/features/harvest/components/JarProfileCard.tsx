import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Row } from "@/components/layout/Stack";
import { OptionSheet } from "@/components/sheets/OptionSheet";
import { useDisclosure } from "@/components/useDisclosure";
import type { Jar } from "@/domain/harvest/jar";
import { hasRatings } from "@/domain/harvest/profile";
import { useStackNavigation } from "@/routes";

import { useListJarsQuery } from "../queries";
import { ProfileCard } from "./ProfileCard";

export function JarProfileCard({ jar }: { jar: Jar }): ReactNode {
  const navigation = useStackNavigation();
  const picker = useDisclosure();
  const [comparison, setComparison] = useState<Jar>();
  const { data: jars } = useListJarsQuery(picker.isOpen ? {} : skipToken);

  return (
    <>
      <ProfileCard
        title="Profile"
        profile={jar}
        comparison={comparison}
        renderActions={(kind) => (
          <Row wrap>
            <Button
              fill
              variant="outlined"
              label="Rate"
              onPress={() => navigation.navigate("JarProfile", { jar, kind })}
            />
            <Button
              fill
              variant="outlined"
              label={comparison ? "Stop comparing" : "Compare"}
              onPress={comparison ? () => setComparison(undefined) : picker.open}
            />
          </Row>
        )}
      />
      {picker.isOpen && jars && (
        <OptionSheet
          title="Compare with"
          options={jars
            .filter((other) => other.id !== jar.id && hasRatings(other))
            .map(({ id, label }) => ({ value: id, label }))}
          emptyMessage="Rate another jar first."
          onSelect={(id) => setComparison(jars.find((other) => other.id === id))}
          onClose={picker.close}
        />
      )}
    </>
  );
}
