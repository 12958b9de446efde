export default {
  errors: {
    course_used_up: 'Every visit of this course is already used or booked.',
    course_expired: 'This course is not valid on that date. The branch that sold it can extend it.',
    course_gap_too_short: 'Visits of this course must be at least {{minGapDays}} days apart.',
    course_service_mismatch: 'This course is for another service.',
    course_plan_inactive: '{{name}} is no longer on sale.',
    consent_required: 'A note can be kept only with the customer’s consent.',
  },
  fieldErrors: {
    validity_too_short: 'Too short for all the visits at this gap.',
    expiry_not_later: 'Choose a date after the current expiry, from today on.',
  },
};
