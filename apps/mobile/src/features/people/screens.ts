import type { Member, PerformanceReview } from '@company-manager/contract';
import { hasPermission } from '@company-manager/domain';
import type { Feature } from '../../navigation/types';
import { InviteFormScreen } from './invite-form-screen';
import { PeopleListScreen } from './people-list-screen';
import { PersonDetailScreen } from './person-detail-screen';
import { PersonFormScreen } from './person-form-screen';
import { ReviewDetailScreen } from './review-detail-screen';
import { ReviewFormScreen } from './review-form-screen';

export type PeopleParamList = {
  PeopleList: undefined;
  PersonDetail: { id: string };
  PersonForm: { member: Member };
  InviteForm: { branchId: string } | undefined;
  PerformanceReviewDetail: { id: string };
  PerformanceReviewForm: { memberId: string; review?: PerformanceReview };
};

export const peopleFeature: Feature<PeopleParamList> = {
  screens: {
    PeopleList: { title: 'People', component: PeopleListScreen },
    PersonDetail: { title: 'Person', component: PersonDetailScreen },
    PersonForm: { title: 'Edit person', component: PersonFormScreen },
    InviteForm: { title: 'Invite a person', component: InviteFormScreen },
    PerformanceReviewDetail: { title: 'Performance review', component: ReviewDetailScreen },
    PerformanceReviewForm: { title: 'New review', component: ReviewFormScreen },
  },
  menuItems: [
    {
      group: 'People',
      title: 'People',
      icon: 'account-group-outline',
      permission: 'people.readNames',
      openScreen: (navigation) => navigation.navigate('PeopleList'),
    },
    {
      group: 'People',
      title: 'My profile',
      icon: 'account-outline',
      isVisible: (membership) => !hasPermission(membership, 'people.readNames'),
      openScreen: (navigation, { memberId }) => navigation.navigate('PersonDetail', { id: memberId }),
    },
  ],
};
