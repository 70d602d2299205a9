import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ChipsField, Notice, TextBox, TextField} from '../../components';
import {EMAIL_INPUT_PROPS} from '../../components/users/emailInputProps';
import {UserField} from '../../components/users/UserField';
import {ROLES} from '../../constants/roles';
import {
  getUserStatus,
  isOnlyAdmin,
  listDirectReports,
  listManagerCandidates,
} from '../../domain/users';
import {selectUserId} from '../../store/selectors/session';
import {selectUsers} from '../../store/selectors/user';

function EmailField({user}) {
  const {t} = useTranslation('users');
  const isReadOnly = Boolean(user) && getUserStatus(user) !== 'invited';
  const editableHint = user ? t('hints.correctedEmail') : t('hints.newEmail');

  return (
    <TextField
      name="email"
      label={t('fields.email')}
      hint={isReadOnly ? t('hints.fixedEmail') : editableHint}
      isReadOnly={isReadOnly}
      autoComplete="off"
      {...EMAIL_INPUT_PROPS}
    />
  );
}

function RoleField({user, users}) {
  const {t} = useTranslation('users');
  const {role} = useFormikContext().values;
  const currentUserId = useSelector(selectUserId);

  if (isOnlyAdmin(users, user?.id)) {
    return (
      <TextBox
        label={t('fields.role')}
        value={t(`common:roles.${role}`)}
        hint={t('errors.lastAdmin')}
        isReadOnly
      />
    );
  }

  const options = Object.values(ROLES).map(value => ({
    value,
    label: t(`common:roles.${value}`),
  }));
  const reportCount = listDirectReports(users, user?.id).length;
  return (
    <>
      <ChipsField
        name="role"
        label={t('fields.role')}
        hint={t(`roleDescriptions.${role}`)}
        options={options}
      />
      {user?.id === currentUserId && role !== ROLES.admin && (
        <Notice
          tone="warning"
          icon="shield-alert-outline"
          message={t('form.ownDemotion')}
        />
      )}
      {role === ROLES.employee && reportCount > 0 && (
        <Notice
          tone="warning"
          icon="account-switch-outline"
          message={t('form.reportsMove', {count: reportCount})}
        />
      )}
    </>
  );
}

function ManagerField({user, users}) {
  const {t} = useTranslation('users');
  const managers = useMemo(() => {
    // The current manager stays listed after their deactivation.
    const currentManagers = users.filter(({id}) => id === user?.managerId);
    return [
      ...new Set([
        ...listManagerCandidates(users, user?.id),
        ...currentManagers,
      ]),
    ];
  }, [users, user]);

  return (
    <UserField
      name="managerId"
      label={t('fields.manager')}
      hint={t('hints.manager')}
      users={managers}
      noneLabel={t('noManager')}
    />
  );
}

/** The fields that inviting and editing share. `user` is undefined for a new invitation. */
export function UserFields({user}) {
  const {t} = useTranslation('users');
  const users = useSelector(selectUsers);
  return (
    <>
      <TextField
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <EmailField user={user} />
      <RoleField user={user} users={users} />
      <ManagerField user={user} users={users} />
    </>
  );
}
