/** Departments and positions share their screens. These are the names that differ. */
export const STAFF_GROUP_KINDS = {
  departments: {
    noun: 'department',
    sectionTitle: 'Departments',
    detailScreen: 'DepartmentDetail',
    listRoute: 'listDepartments',
    getRoute: 'getDepartment',
    createRoute: 'createDepartment',
    updateRoute: 'updateDepartment',
    deleteRoute: 'deleteDepartment',
  },
  positions: {
    noun: 'position',
    sectionTitle: 'Positions',
    detailScreen: 'PositionDetail',
    listRoute: 'listPositions',
    getRoute: 'getPosition',
    createRoute: 'createPosition',
    updateRoute: 'updatePosition',
    deleteRoute: 'deletePosition',
  },
} as const;
