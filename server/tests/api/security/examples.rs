//! A valid input for each operation. Optional fields are included, so that they get bad values too.

use fieldstride_server::visit_plans::derive_visit_plan_id;

use super::company::{SampleCompany, create_email};
use super::operation::Operation;
use crate::support::*;

const NOW: &str = "2027-03-10T10:00:00Z";
const TODAY: &str = "2027-03-10";
const TEXT: &str = "Sample text";

/// A record that the input creates has a new id on each call.
pub fn create_example(company: &SampleCompany, operation: Operation) -> Value {
    let tables = [
        list_reads,
        list_reports,
        list_writes,
        list_duty_commands,
        list_record_commands,
        list_setup_commands,
    ];
    let example = tables
        .iter()
        .find_map(|list| list(company).get_mut(operation.0).map(Value::take));
    example.unwrap_or_else(|| panic!("operation {} has no example", operation.0))
}

fn list_reads(SampleCompany { team, ids, .. }: &SampleCompany) -> Value {
    let (owner_id, client_id) = (team.employee.id, ids.clients[0]);
    let cursor = format!("2000000000000000.{}", Uuid::max().simple());
    let user_page =
        json!({"userId": owner_id, "from": "2027-03-01", "to": "2027-03-31", "cursor": cursor});
    let client_page = merge_json(user_page.clone(), json!({"clientId": client_id}));
    json!({
        "GET /health": {},
        "GET /me": {},
        "GET /me/timeline-views": {},
        "GET /changes": {"since": cursor},
        "GET /team/positions": {},
        "GET /dashboard": {},
        "GET /attention": {},
        "GET /users/{id}/timeline": {"id": owner_id, "date": TODAY},
        "GET /users/{id}/last-sync": {"id": owner_id},
        "GET /photos/{id}": {"id": ids.selfie, "size": "thumbnail"},
        "GET /attendance": {"date": TODAY},
        "GET /attendance?userId": {"month": "2027-03", "userId": owner_id},
        "GET /balance-changes": {"since": 0},
        "GET /client-balances": {},
        "GET /client-balances?clientId": {"clientId": client_id},
        "GET /clients/{id}/statement": {"id": client_id, "month": "2027-03"},
        "GET /visits": {},
        "GET /visits?userId": client_page,
        "GET /visits/{id}": {"id": ids.visit},
        "GET /tasks": {},
        "GET /tasks?userId": user_page,
        "GET /tasks/{id}": {"id": ids.tasks[0]},
        "GET /orders": {"type": "adhoc", "status": "submitted"},
        "GET /orders?userId": client_page,
        "GET /orders/{id}": {"id": ids.order},
        "GET /payments": {},
        "GET /payments?userId": client_page,
        "GET /payments/{id}": {"id": ids.payments[0]},
        "GET /dispatches": {},
        "GET /dispatches?userId": client_page,
        "GET /dispatches/{id}": {"id": ids.dispatch},
        "GET /leave-requests": {},
        "GET /leave-requests?userId": user_page,
        "GET /leave-requests/{id}": {"id": ids.leave_requests[0]},
        "GET /payment-totals": {},
        "GET /payment-totals?userId": client_page,
    })
}

fn list_reports(SampleCompany { team, .. }: &SampleCompany) -> Value {
    let range = json!({"from": "2027-03-01", "to": "2027-03-31"});
    let user_range = merge_json(range.clone(), json!({"userId": team.employee.id}));
    let export = merge_json(range.clone(), json!({"format": "csv", "language": "es"}));
    json!({
        "GET /reports/summary": {"from": TODAY, "to": TODAY, "previousFrom": "2027-03-09", "previousTo": "2027-03-09"},
        "GET /reports/summary?userId": user_range,
        "GET /reports/clients": range,
        "GET /reports/clients?userId": user_range,
        "GET /reports/products": range,
        "GET /reports/products?userId": user_range,
        "GET /reports/unvisited-clients": {},
        "GET /reports/unvisited-clients?userId": {"userId": team.employee.id},
        "GET /exports/attendance": export,
        "GET /exports/visits": export,
        "GET /exports/orders": export,
        "GET /exports/payments": export,
        "GET /exports/distance": export,
        "GET /exports/clients": export,
    })
}

fn list_writes(
    SampleCompany {
        ids, credentials, ..
    }: &SampleCompany,
) -> Value {
    json!({
        "POST /sync": {"sentAt": NOW, "items": [{"id": TEXT, "entity": "task", "payload": {"action": "start"}}]},
        "POST /photos": {"id": ids.receipt, "kind": "receipt", "takenAt": NOW},
        "POST /imports/clients": {"file": "Name,Balance\nKiosk,1.250", "decimalMark": "point", "openingBalanceDate": TODAY},
        "POST /imports/products": {"file": "A,B\nTea,2", "mapping": {"name": "A", "price": "B"}, "region": "MX", "sheetName": TEXT},
        "POST /imports/users": {"file": "Name,Email\nMaya,maya@example.com", "dryRun": false, "language": "es"},
        "POST /auth/verify": credentials,
        "POST /auth/request": {"email": create_email(Uuid::now_v7()), "language": "es"},
        "POST /invitations/{id}/accept": {"id": ids.invitation},
        "POST /companies": {"name": TEXT, "adminName": TEXT, "currency": "EUR", "workStart": "08:00", "workEnd": "16:00",
            "timeZone": "Europe/Madrid", "workingDays": [1, 2]},
        "DELETE /auth/other-sessions": {},
        "DELETE /auth/session": {},
    })
}

fn list_duty_commands(SampleCompany { team, ids, .. }: &SampleCompany) -> Value {
    let (new_id, photo_id) = (Uuid::now_v7(), Uuid::now_v7());
    let add_fix = |fields| {
        merge_json(
            json!({"lat": 48, "lng": 11, "accuracyM": 10, "mocked": false}),
            fields,
        )
    };
    json!({
        "workDay.start": {"id": get_work_day_id(&team.employee, "03-09"), "date": "2027-03-09", "startAt": "2027-03-09T09:00:00Z",
            "workScheduleId": team.work_schedule_id, "trackingDeviceId": DEVICE_ID, "startSelfieId": photo_id,
            "startLat": 48, "startLng": 11, "accuracyM": 10, "mocked": false},
        "workDay.end": {"id": ids.work_day, "endAt": NOW, "endLat": 48, "endLng": 11, "accuracyM": 10, "mocked": false},
        "workDay.reportInterruption": {"id": ids.work_day, "cause": "noSignal", "occurredAt": NOW},
        "workDay.transferTracking": {"id": ids.work_day, "trackingDeviceId": "second-phone", "transferredAt": NOW},
        "workDay.explain": {"id": ids.work_day, "explanation": TEXT, "explainedAt": NOW},
        "locationPoint.create": add_fix(json!({"id": new_id, "workDayId": ids.work_day, "deviceId": DEVICE_ID, "recordedAt": NOW,
            "source": "interval"})),
        "visit.checkIn": {"id": new_id, "clientId": ids.clients[0], "workDayId": ids.work_day, "checkInAt": NOW, "note": TEXT,
            "checkInSelfieId": photo_id, "checkInLat": 48, "checkInLng": 11, "accuracyM": 10, "mocked": false},
        "visit.checkOut": {"id": ids.visit, "checkOutAt": NOW, "outcomeNote": TEXT,
            "checkOutLat": 48, "checkOutLng": 11, "accuracyM": 10, "mocked": false},
        "visit.explain": {"id": ids.visit, "explanation": TEXT, "explainedAt": NOW},
        "photo.discard": {"id": ids.selfie},
        "dispatch.create": {"id": new_id, "assigneeId": team.employee.id, "date": TODAY, "note": TEXT, "createdAt": NOW,
            "stops": [{"clientId": ids.clients[0]}, {"clientId": ids.clients[1]}]},
        "dispatch.arrive": add_fix(json!({"id": ids.dispatch, "seq": 1, "arrivedAt": NOW})),
        "dispatch.deliver": add_fix(json!({"id": ids.dispatch, "seq": 1, "deliveredAt": NOW})),
        "dispatch.skip": add_fix(json!({"id": ids.dispatch, "seq": 2, "skippedAt": NOW, "reason": TEXT})),
        "dispatch.reopenStop": {"id": ids.dispatch, "seq": 2, "reopenedAt": NOW},
        "dispatch.cancel": {"id": ids.dispatch, "cancelledAt": NOW, "reason": TEXT},
    })
}

fn list_record_commands(SampleCompany { team, ids, .. }: &SampleCompany) -> Value {
    let (new_id, owner_id, client_id) = (Uuid::now_v7(), team.employee.id, ids.clients[0]);
    let items = json!([{"productId": ids.product, "product": TEXT, "qty": 3, "unitPrice": 2.5}]);
    json!({
        "task.create": {"id": new_id, "assigneeId": owner_id, "title": TEXT, "details": TEXT, "dueDate": TODAY, "createdAt": NOW},
        "task.start": {"id": ids.tasks[0], "startedAt": NOW},
        "task.end": {"id": ids.tasks[0], "endedAt": NOW, "note": TEXT},
        "task.cancel": {"id": ids.tasks[1], "cancelledAt": NOW, "reason": TEXT},
        "order.create": {"id": new_id, "clientId": client_id, "type": "adhoc", "status": "submitted", "items": items, "note": TEXT,
            "createdAt": NOW},
        "order.assign": {"id": new_id, "clientId": client_id, "userId": owner_id, "items": items, "note": TEXT, "createdAt": NOW},
        "order.update": {"id": ids.draft, "clientId": client_id, "type": "breakage", "items": items, "note": TEXT},
        "order.submit": {"id": ids.draft, "clientId": client_id, "type": "adhoc", "items": items, "note": TEXT,
            "submissionNote": TEXT, "submittedAt": NOW},
        "order.acknowledge": {"id": ids.order, "acknowledgedAt": NOW},
        "order.cancel": {"id": ids.draft, "cancelledAt": NOW, "reason": TEXT},
        "payment.create": {"id": new_id, "clientId": client_id, "amount": 100, "method": "cash", "reference": TEXT,
            "receiptPhotoId": Uuid::now_v7(), "recordedAt": NOW},
        "payment.void": {"id": ids.payments[0], "voidedAt": NOW, "reason": TEXT},
        "payment.correct": {"id": ids.payments[1], "replacementId": new_id, "correctedAt": NOW, "reason": TEXT,
            "clientId": client_id, "amount": 90, "method": "cheque", "reference": TEXT},
        "leaveRequest.create": {"id": new_id, "type": "sick", "fromDate": "2027-03-22", "toDate": "2027-03-23", "reason": TEXT,
            "createdAt": NOW},
        "leaveRequest.approve": {"id": ids.leave_requests[0], "decidedAt": NOW},
        "leaveRequest.reject": {"id": ids.leave_requests[1], "decidedAt": NOW, "rejectReason": TEXT},
        "leaveRequest.cancel": {"id": ids.leave_requests[0], "cancelledAt": NOW, "reason": TEXT},
        "visitPlan.set": {"id": derive_visit_plan_id(owner_id, 3), "userId": owner_id, "weekday": 3, "clientIds": ids.clients},
        "attentionItem.dismiss": {"id": new_id, "userId": owner_id, "dismissedAt": NOW},
        "attentionItem.restore": {"id": new_id, "userId": owner_id},
    })
}

fn list_setup_commands(SampleCompany { team, ids, .. }: &SampleCompany) -> Value {
    let new_id = Uuid::now_v7();
    let code = format!("code-{new_id}");
    let create_client = |id: Uuid| {
        json!({"id": id, "name": TEXT, "code": code, "contact": TEXT, "addressLine": TEXT, "lat": 48, "lng": 11,
            "openingBalance": 0, "openingBalanceDate": "2027-03-01"})
    };
    json!({
        "client.create": create_client(new_id),
        "client.update": create_client(ids.clients[0]),
        "client.archive": {"id": ids.clients[0]},
        "client.restore": {"id": ids.clients[0]},
        "product.create": {"id": new_id, "name": TEXT, "code": code, "unit": TEXT, "price": 2.5},
        "product.update": {"id": ids.product, "name": TEXT, "code": code, "unit": TEXT, "price": 3},
        "product.archive": {"id": ids.product},
        "product.restore": {"id": ids.product},
        "company.update": {"id": team.company_id, "name": TEXT, "currency": "USD"},
        "workSchedule.create": {"id": new_id, "workStart": "08:00", "workEnd": "16:00", "timeZone": "UTC", "workingDays": [1, 3]},
        "holiday.create": {"id": new_id, "date": "2027-03-26", "name": TEXT},
        "holiday.delete": {"id": ids.holiday},
        "user.invite": {"id": new_id, "email": create_email(new_id), "name": TEXT, "role": "employee", "managerId": team.manager.id,
            "language": "es"},
        "user.resendInvitation": {"id": ids.invitation, "language": "es"},
        "user.update": {"id": team.peer.id, "name": TEXT, "email": team.peer.email, "language": "es", "role": "manager",
            "managerId": team.admin.id, "joinedOn": "2027-01-04", "leftOn": "2027-12-31", "attendanceRequired": true},
        "user.deactivate": {"id": ids.invitation},
        "user.reactivate": {"id": ids.invitation},
        "deletionRequest.create": {"id": new_id, "requestedAt": NOW},
        "deletionRequest.complete": {"id": ids.deletion_request, "completedAt": NOW},
    })
}
