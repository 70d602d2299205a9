use fieldstride_server::auth::create_session;
use fieldstride_server::live::Audience;
use fieldstride_server::transaction::CompanyTransaction;
use fieldstride_server::users::Role;
use uuid::Uuid;

use super::TestApp;

#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub company_id: Uuid,
    /// The company's first schedule.
    pub work_schedule_id: Uuid,
    pub email: String,
    pub token: String,
}

/// `employee` and `peer` report to `manager`; `other_employee` reports to `other_manager`.
pub struct Team {
    pub company_id: Uuid,
    pub work_schedule_id: Uuid,
    pub admin: TestUser,
    pub manager: TestUser,
    pub employee: TestUser,
    pub peer: TestUser,
    pub other_manager: TestUser,
    pub other_employee: TestUser,
}

pub struct TestSchedule {
    pub work_start: &'static str,
    pub work_end: &'static str,
    pub time_zone: &'static str,
}

impl Default for TestSchedule {
    fn default() -> Self {
        Self {
            work_start: "09:00",
            work_end: "17:00",
            time_zone: "UTC",
        }
    }
}

impl TestApp {
    /// Creates a USD company that works 09:00 to 17:00 UTC, Monday to Friday. Its users joined on
    /// 2027-01-01 and are signed in.
    pub async fn create_team(&self) -> Team {
        self.create_team_with(TestSchedule::default()).await
    }

    pub async fn create_team_with(&self, schedule: TestSchedule) -> Team {
        let company_id = self.insert_company().await;
        let work_schedule_id = self.insert_schedule(company_id, schedule).await;
        let create_user = async |name, role, manager_id| {
            let id = Uuid::now_v7();
            let email = format!("{id}@example.com");
            let mut user = TestUser {
                id,
                company_id,
                work_schedule_id,
                email,
                token: String::new(),
            };
            self.insert_user(&user, name, role, manager_id).await;
            user.token = self.create_token(&user).await;
            user
        };

        let admin = create_user("Admin", Role::Admin, None).await;
        let manager = create_user("Manager", Role::Manager, None).await;
        let other_manager = create_user("Other Manager", Role::Manager, None).await;
        Team {
            company_id,
            work_schedule_id,
            employee: create_user("Employee", Role::Employee, Some(manager.id)).await,
            peer: create_user("Peer", Role::Employee, Some(manager.id)).await,
            other_employee: create_user("Other Employee", Role::Employee, Some(other_manager.id))
                .await,
            admin,
            manager,
            other_manager,
        }
    }

    /// Signs `user` in on one more phone.
    pub async fn create_token(&self, user: &TestUser) -> String {
        let mut connection = self.pool.acquire().await.unwrap();
        let now = self.state.clock.now();
        create_session(&mut connection, &user.email, Some(user.id), now)
            .await
            .unwrap()
    }

    /// The schedule is effective from the current time.
    pub async fn insert_schedule(&self, company_id: Uuid, schedule: TestSchedule) -> Uuid {
        let id = Uuid::now_v7();
        let mut transaction = self.begin_transaction(company_id).await;
        sqlx::query(
            "INSERT INTO work_schedules (id, company_id, work_start, work_end, time_zone,
                                         working_days, effective_from, version, updated_at)
             VALUES ($1, $2, $3::time, $4::time, $5, '{1,2,3,4,5}', $7, $6, $7)",
        )
        .bind(id)
        .bind(company_id)
        .bind(schedule.work_start)
        .bind(schedule.work_end)
        .bind(schedule.time_zone)
        .bind(transaction.allocate_version(Audience::Company))
        .bind(transaction.now())
        .execute(transaction.connection())
        .await
        .unwrap();
        transaction.commit().await.unwrap();
        id
    }

    pub async fn begin_transaction(&self, company_id: Uuid) -> CompanyTransaction {
        CompanyTransaction::begin(&self.state, company_id)
            .await
            .unwrap()
    }

    async fn insert_company(&self) -> Uuid {
        let id = Uuid::now_v7();
        sqlx::query(
            "INSERT INTO companies (id, name, currency, created_at, last_version, version, updated_at)
             VALUES ($1, 'Acme', 'USD', $2, 1, 1, $2)",
        )
        .bind(id)
        .bind(self.state.clock.now())
        .execute(&self.pool)
        .await
        .unwrap();
        id
    }

    async fn insert_user(&self, user: &TestUser, name: &str, role: Role, manager_id: Option<Uuid>) {
        let mut transaction = self.begin_transaction(user.company_id).await;
        sqlx::query(
            "INSERT INTO users (id, company_id, email, name, role, manager_id, active, joined_on,
                                attendance_required, version, updated_at)
             VALUES ($1, $2, $3, $4, $5, $6, true, '2027-01-01', $5 <> 'admin', $7, $8)",
        )
        .bind(user.id)
        .bind(user.company_id)
        .bind(&user.email)
        .bind(name)
        .bind(role)
        .bind(manager_id)
        .bind(transaction.allocate_version(Audience::Company))
        .bind(transaction.now())
        .execute(transaction.connection())
        .await
        .unwrap();
        transaction.commit().await.unwrap();
    }
}
