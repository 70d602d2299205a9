export {Avatar} from './badges/Avatar';
export {CountBadge} from './badges/CountBadge';
export {IconDisc} from './badges/IconDisc';
export {NotSyncedMark} from './badges/NotSyncedMark';
export {StatusChip} from './badges/StatusChip';
export {AddButton} from './buttons/AddButton';
export {Button} from './buttons/Button';
export {ButtonRow} from './buttons/ButtonRow';
export {IconButton} from './buttons/IconButton';
export {LinkButton} from './buttons/LinkButton';
export {Touchable} from './buttons/Touchable';
export {Card} from './cards/Card';
export {ListCard} from './cards/ListCard';
export {StatCard, StatRow} from './cards/StatCard';
export {SummaryCard} from './cards/SummaryCard';
export {Banner} from './feedback/Banner';
export {EmptyState} from './feedback/EmptyState';
export {
  DeniedState,
  ErrorState,
  NoResultsState,
  NotFoundState,
  OfflineState,
} from './feedback/emptyStatePresets';
export {ErrorBoundary} from './feedback/ErrorBoundary';
export {ListSkeleton} from './feedback/ListSkeleton';
export {Notice} from './feedback/Notice';
export {ProgressBar} from './feedback/ProgressBar';
export {Skeleton} from './feedback/Skeleton';
export {FilterChips} from './filters/FilterChips';
export {DateSwitcher, MonthSwitcher} from './filters/periodSwitchers';
export {ScopeTabs} from './filters/ScopeTabs';
export {SearchField} from './filters/SearchField';
export {UnderlineTabs} from './filters/UnderlineTabs';
export {AmountField} from './forms/AmountField';
export {ChipsField} from './forms/ChipsField';
export {DateField, TimeField} from './forms/dateFields';
export {DiscardGuard} from './forms/DiscardGuard';
export {FormScreen} from './forms/FormScreen';
export {SelectField} from './forms/SelectField';
export {SheetSelectField} from './forms/SheetSelectField';
export {StepperField} from './forms/StepperField';
export {SwitchField} from './forms/SwitchField';
export {TextField} from './forms/TextField';
export {SectionHeader} from './headers/SectionHeader';
export {Illustration} from './illustrations/Illustration';
export {Logo} from './illustrations/Logo';
export {FieldFrame} from './inputs/FieldFrame';
export {SelectBox} from './inputs/SelectBox';
export {Stepper} from './inputs/Stepper';
export {TextBox} from './inputs/TextBox';
export {Column} from './layout/Column';
export {Row} from './layout/Row';
export {Screen} from './layout/Screen';
export {ScreenBannerContext} from './layout/screenContexts';
export {DetailRow} from './lists/DetailRow';
export {ListCell} from './lists/ListCell';
export {ListRow} from './lists/ListRow';
export {RecordList} from './lists/RecordList';
export {MapCard} from './maps/MapCard';
export {MapSurface} from './maps/MapSurface';
export {BottomSheet} from './sheets/BottomSheet';
export {ConfirmationSheet} from './sheets/ConfirmationSheet';
export {DateSheet} from './sheets/DateSheet';
export {FormSheet} from './sheets/FormSheet';
export {ReasonSheet} from './sheets/ReasonSheet';
export {SelectionSheet} from './sheets/SelectionSheet';
export {AppText} from './text/AppText';
export {Icon} from './text/Icon';
