import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  DateField,
  FormScreen,
  NotFoundScreen,
  SectionHeader,
  SwitchField,
} from '../../components';
import {ROLES} from '../../constants/roles';
import {getUserStatus, normalizeEmail} from '../../domain/users';
import {createUserSchema} from '../../domain/validation/accounts';
import {useRecord} from '../../hooks/useRecord';
import {inviteUser, updateUser} from '../../store/commands/user';
import {selectUserId} from '../../store/selectors/session';
import {selectIsOffline} from '../../store/selectors/syncStatus';
import {selectUsers} from '../../store/selectors/user';
import {UserFields} from './UserFields';

const NEW_USER_VALUES = {name: '', email: '', role: 'employee', managerId: ''};

function toFormValues({
  name,
  email,
  role,
  managerId,
  joinedOn,
  leftOn,
  attendanceRequired,
}) {
  return {
    name,
    email,
    role,
    managerId: managerId ?? '',
    joinedOn,
    leftOn: leftOn ?? '',
    attendanceRequired,
  };
}

function toUserFields(values) {
  return {
    ...values,
    name: values.name.trim(),
    email: normalizeEmail(values.email),
    managerId: values.managerId || null,
  };
}

function useUserSchema(userId) {
  const users = useSelector(selectUsers);
  return useMemo(
    () => createUserSchema(users.filter(user => user.id !== userId)),
    [users, userId],
  );
}

function InviteForm() {
  const {t, i18n} = useTranslation('users');
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);

  return (
    <FormScreen
      title={t('invite')}
      initialValues={NEW_USER_VALUES}
      validationSchema={useUserSchema()}
      onSubmit={values =>
        dispatch(inviteUser(toUserFields(values), i18n.language))
      }
      submitLabel={t('form.sendInvitation')}
      successMessage={t(isOffline ? 'invitation.queued' : 'invitation.sent')}>
      <UserFields />
    </FormScreen>
  );
}

function EditForm({user, navigation}) {
  const {t, i18n} = useTranslation('users');
  const dispatch = useDispatch();
  const isCurrentUser = useSelector(selectUserId) === user.id;
  // Changes are taken against the user as opened, so that another admin's edit is not overwritten.
  const [initialUser] = useState(user);
  const status = getUserStatus(initialUser);

  async function saveUser(values) {
    const fields = {...toUserFields(values), leftOn: values.leftOn || null};
    await dispatch(updateUser(initialUser, fields, i18n.language));
    return fields;
  }

  function closeForm({role}) {
    if (isCurrentUser && role !== ROLES.admin) {
      // The screens under this one are for admins only.
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t(status === 'invited' ? 'form.editInvitation' : 'form.editUser')}
      initialValues={toFormValues(initialUser)}
      validationSchema={useUserSchema(user.id)}
      onSubmit={saveUser}
      onSuccess={closeForm}
      successMessage={t('form.saved')}>
      <UserFields user={initialUser} />
      <SectionHeader title={t('attendance')} />
      <SwitchField
        name="attendanceRequired"
        label={t('fields.attendanceRequired')}
        hint={t('hints.attendanceRequired')}
      />
      {initialUser.joinedOn && (
        <>
          <DateField
            name="joinedOn"
            label={t('fields.joinedOn')}
            hint={t('hints.joinedOn')}
          />
          <DateField
            name="leftOn"
            label={t('fields.leftOn')}
            hint={t('hints.leftOn')}
            isOptional={status === 'active'}
          />
        </>
      )}
    </FormScreen>
  );
}

export function UserFormScreen({navigation, route}) {
  const {t} = useTranslation('users');
  const userId = route.params?.userId;
  const user = useRecord('user', userId);

  if (!userId) {
    return <InviteForm />;
  }
  if (!user || user.erasedAt) {
    return <NotFoundScreen title={t('form.editUser')} />;
  }
  return <EditForm user={user} navigation={navigation} />;
}
