import { Banner, Field, navigateBack, SelectField, StackHeader } from "../../../components";
import { useIncomingShares } from "../../../hooks/useIncomingShares";
import { useTranslation } from "../../../i18n";
import { MissingPlanScreen } from "../MissingPlanScreen";
import { formatSeatedCount } from "../planTexts";
import { listSeatableStudents } from "../seatNames";
import { PreviewFormScreen } from "./PreviewFormScreen";
import { ShareAnswerButtons } from "./ShareAnswerButtons";
import { useShareAcceptance } from "./useShareAcceptance";
import { useShareDecline } from "./useShareDecline";

function SharePreview({ share }) {
  const { t, formatCourseName } = useTranslation();
  const { targets, target, chooseCourse, acceptPlan } = useShareAcceptance(share, navigateBack);
  const declinePlan = useShareDecline(share, navigateBack);
  const students = listSeatableStudents(target?.students ?? []);
  return (
    <PreviewFormScreen
      room={share}
      students={students}
      header={
        <StackHeader
          title={share.name}
          subtitle={`${t("seating.incoming.from", { name: share.fromTeacherName })} · ${share.courseName}`}
        />
      }
      footer={
        <ShareAnswerButtons
          acceptLabel={t("seating.incoming.acceptConfirm")}
          canAccept={Boolean(target)}
          onAccept={acceptPlan}
          onDecline={declinePlan}
        />
      }
    >
      {target ? (
        <Field hint={`${formatSeatedCount(share, students, t)}. ${t("seating.incoming.copyHint")}`}>
          <SelectField
            label={t("seating.incoming.target")}
            options={targets.map(({ course }) => ({ value: course.id, label: formatCourseName(course) }))}
            value={target.course.id}
            onChange={chooseCourse}
          />
        </Field>
      ) : (
        <Banner tone="primary" message={t("seating.incoming.noCourses")} />
      )}
    </PreviewFormScreen>
  );
}

export function IncomingShareScreen({ shareId }) {
  const share = useIncomingShares().find(({ id }) => id === shareId);
  return share ? <SharePreview share={share} /> : <MissingPlanScreen />;
}
