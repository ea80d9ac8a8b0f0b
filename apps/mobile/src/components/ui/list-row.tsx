import { Link, type Href } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, type ColorName } from "@/constants/theme";
import { Icon } from "./icon/icon";
import type { IconName } from "./icon/icon-names";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export interface ListRowProps extends Omit<TouchableProps, "children"> {
  title: string;
  detail?: string;
  value?: string;
  color?: ColorName;
  icon?: IconName;
  trailing?: ReactNode;
  /** The screen that it opens. */
  href?: Href;
}

/** A row of a `Group`. It can be tapped if it has `href` or `onPress`. */
export function ListRow({
  title,
  detail,
  value,
  color,
  icon,
  trailing,
  href,
  ...touch
}: ListRowProps): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} color={color ?? "accent"} />}
      <Row fill wrap gap="xs" style={styles.texts}>
        <Column style={styles.shrinking}>
          <Text variant="row" color={color}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </Column>
        {!!value && (
          <Text color="muted" style={styles.shrinking}>
            {value}
          </Text>
        )}
      </Row>
      {trailing}
      {href && <Icon name="forward" size={16} color="muted" />}
    </Row>
  );
  const touchable = <Touchable {...touch}>{content}</Touchable>;
  if (href)
    return (
      <Link href={href} push asChild>
        {touchable}
      </Link>
    );
  return touch.onPress ? touchable : <View accessible={!trailing}>{content}</View>;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  texts: { justifyContent: "space-between" },
  shrinking: { flexShrink: 1, maxWidth: "100%" },
});
