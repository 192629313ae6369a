import type { ReactNode } from "react";

import type { IconName } from "@/components/Icon";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Text } from "@/components/Text";

const SECTIONS: Record<string, { icon: IconName; title: string; subtitle: string }[]> = {
  "What is stored where": [
    {
      icon: "database-outline",
      title: "Records",
      subtitle:
        "In Cloche's private storage on this phone. They are left out of Google and iCloud backups, so a new phone starts empty."
    },
    {
      icon: "image-outline",
      title: "Photos",
      subtitle:
        "Beside your records, never in the gallery. Location, camera and time details are removed on the way in."
    }
  ],
  "Why Cloche may ask": [
    {
      icon: "camera-outline",
      title: "Camera",
      subtitle: "To take photos and scan jar labels."
    },
    {
      icon: "map-marker-outline",
      title: "Approximate location",
      subtitle: "Once, if you ask, for daylight hours. Only a rounded latitude is kept."
    },
    {
      icon: "bell-outline",
      title: "Notifications",
      subtitle: "For reminders. They never name a plant, grow or jar."
    },
    {
      icon: "fingerprint",
      title: "Fingerprint or face",
      subtitle: "For the app lock. Your phone does the check."
    }
  ],
  "The limits": [
    {
      icon: "lock-outline",
      title: "The lock hides the screen",
      subtitle:
        "The files themselves rely on your phone's own encryption, so use a strong screen lock."
    },
    {
      icon: "image-multiple-outline",
      title: "Originals stay where they were",
      subtitle:
        "An imported photo is still in your gallery, and some camera apps keep a copy."
    },
    {
      icon: "keyboard-outline",
      title: "Other apps see what you give them",
      subtitle:
        "That includes your keyboard, the clipboard, a printer and anything you share to."
    }
  ]
};

export function PrivacyScreen(): ReactNode {
  return (
    <Screen overline="In plain words" title="Privacy">
      <ScrollBody>
        <Card highlighted title="Nothing leaves this phone">
          <Text>
            Cloche has no account, no server and no tracking, and makes no network
            connection. Only you can send something out.
          </Text>
        </Card>
        {Object.entries(SECTIONS).map(([title, rows]) => (
          <Card key={title} title={title}>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
