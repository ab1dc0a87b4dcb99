import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { getInitials } from "../domain/names";
import { usePhotoUri } from "../hooks/usePhotoUri";
import { radii, selectAccent, useTheme } from "../theme";
import { Text } from "./Text";

/** The student's photo, or initials. Screen readers skip it, because the name is always rendered beside it. */
export function Avatar({ student, size = 36 }) {
  const accent = selectAccent(useTheme(), student.id);
  const photoUri = usePhotoUri(student);
  const initialsStyle = { color: accent.text, fontSize: Math.max(11, size * 0.35), lineHeight: size };
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: accent.border }]}>
      {photoUri ? (
        // The default cache policy would write the decrypted photo to disk.
        <Image
          testID="student-photo"
          source={{ uri: photoUri }}
          cachePolicy="memory"
          recyclingKey={student.id}
          accessibilityLabel=""
          style={styles.photo}
        />
      ) : (
        <Text weight="semibold" align="center" allowFontScaling={false} style={initialsStyle}>
          {getInitials(student)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { overflow: "hidden", borderRadius: radii.round, pointerEvents: "none" },
  photo: { flex: 1 },
});
