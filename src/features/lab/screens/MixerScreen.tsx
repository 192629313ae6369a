import type { ReactNode } from "react";

import { QueryView } from "@/components/feedback/QueryView";
import { Screen } from "@/components/layout/Screen";
import type { RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";

import { Mixer } from "../components/Mixer";
import { useGetLabQuery } from "../queries";

export function MixerScreen({ route }: RouteProps<"Mixer">): ReactNode {
  const query = useGetLabQuery(useToday());
  return (
    <Screen overline="Lab" title="Mixer">
      <QueryView query={query}>
        {(lab) => <Mixer lab={lab} {...route.params} />}
      </QueryView>
    </Screen>
  );
}
