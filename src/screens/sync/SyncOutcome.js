import { Banner, IconSquare, Intro, StatTile, StatTileRow } from "../../components";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTranslation } from "../../i18n";
import { TermLockNotices } from "./TermLockNotices";

function describeOutcome({ summary, pendingCount, refusedCount }, t) {
  const incompleteTitle = t("sync.summary.incompleteTitle");
  if (refusedCount > 0) {
    const message = t("sync.status.refused", { count: refusedCount });
    return { icon: "alert-circle-outline", tone: "error", title: incompleteTitle, message };
  }
  if (pendingCount > 0) {
    const message = t("sync.status.pending", { count: pendingCount });
    return { icon: "cloud-upload-outline", tone: "pending", title: incompleteTitle, message };
  }
  const downloads = [
    t("sync.summary.courses", { count: summary.courseCount }),
    summary.photoCount > 0 && t("sync.summary.photos", { count: summary.photoCount }),
  ];
  const message = summary.appliedCount > 0 ? t("sync.summary.allArrived") : downloads.filter(Boolean).join(" · ");
  return { icon: "checkmark-done", tone: "success", title: t("sync.summary.title"), message };
}

function RefusalTile({ count, label }) {
  return <StatTile value={count} label={label} valueColor={count > 0 ? "failing" : "text"} />;
}

/** The head of the summary. It follows the queue, so it reports success only while nothing is left on the device. */
export function SyncOutcome({ summary, pendingCount, refusedChanges }) {
  const { t } = useTranslation();
  const { appliedCount, courseCount, failedPhotoCount } = summary;
  const refusedCount = refusedChanges.length;
  const conflictCount = refusedChanges.filter((item) => item.state === "conflict").length;
  const { icon, tone, title, message } = describeOutcome({ summary, pendingCount, refusedCount }, t);
  useAnnouncement(title);

  return (
    <>
      <Intro title={title} message={message}>
        <IconSquare icon={icon} tone={tone} size={64} />
      </Intro>
      {(appliedCount > 0 || refusedCount > 0) && (
        <StatTileRow>
          <StatTile value={appliedCount} label={t("sync.summary.applied")} />
          <RefusalTile count={conflictCount} label={t("sync.summary.conflicts", { count: conflictCount })} />
          <RefusalTile count={refusedCount - conflictCount} label={t("sync.summary.rejections")} />
        </StatTileRow>
      )}
      <TermLockNotices refusedChanges={refusedChanges} />
      {courseCount === 0 && <Banner tone="neutral" message={t("sync.summary.noCourses")} />}
      {failedPhotoCount > 0 && (
        <Banner
          tone="neutral"
          icon="images-outline"
          message={t("sync.summary.failedPhotos", { count: failedPhotoCount })}
        />
      )}
    </>
  );
}
