import { Banner } from "../../components";
import { useTranslation } from "../../i18n";
import { SegmentToolbar } from "./SegmentToolbar";

/** A flagged course has its own banner, which already says that it is read-only. */
export function TermLockBanner({ course }) {
  const { t } = useTranslation();
  if (course.gradeEntryOpen || course.isFlagged) return null;
  return (
    <SegmentToolbar>
      <Banner tone="neutral" icon="lock-closed-outline" message={t("courses.termLocked")} />
    </SegmentToolbar>
  );
}
