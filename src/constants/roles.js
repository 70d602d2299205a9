export const ROLES = {employee: 'employee', manager: 'manager', admin: 'admin'};

export const SUPERVISOR_ROLES = [ROLES.manager, ROLES.admin];

export const ADMIN_ROLES = [ROLES.admin];
