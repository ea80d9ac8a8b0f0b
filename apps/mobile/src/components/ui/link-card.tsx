import { Link, type Href } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Card } from "./card";
import { Icon } from "./icon/icon";
import { Column, Row } from "./layout";
import { Touchable } from "./touchable";

export function LinkCard({ href, children }: PropsWithChildren<{ href: Href }>): ReactNode {
  return (
    <Link href={href} push asChild>
      <Touchable>
        <Card>
          <Row>
            <Column fill gap="xs">
              {children}
            </Column>
            <Icon name="forward" size={16} color="muted" />
          </Row>
        </Card>
      </Touchable>
    </Link>
  );
}
