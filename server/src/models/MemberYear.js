import { DataTypes } from 'sequelize';

/**
 * A member as of one year, derived at import. There is a row for every member and every year,
 * whether or not the member sat in it.
 */
export function defineModel(database) {
  database.define(
    'MemberYear',
    {
      memberId: { type: DataTypes.INTEGER, primaryKey: true },
      yearId: { type: DataTypes.TEXT, primaryKey: true },
      name: DataTypes.TEXT,
      sortName: DataTypes.TEXT,
      initials: DataTypes.TEXT,
      /** Portrait.contentHash, or null without a portrait. */
      portraitHash: DataTypes.TEXT,
      /**
       * Party and constituency are those on the member's last sitting day in the year. If
       * isMember is false: on the last sitting day before the year, or else the first after it.
       */
      party: DataTypes.TEXT,
      partyAbbreviation: DataTypes.TEXT,
      /** "#RRGGBB", or null where Parliament gives none. */
      partyColour: DataTypes.TEXT,
      constituency: DataTypes.TEXT,
      /** A Commons membership overlaps the year. */
      isMember: DataTypes.BOOLEAN,
      /** The member sat, and missed a day on which the House had members. */
      isPartYear: DataTypes.BOOLEAN,
      /** Service ended before the year's last sitting day and did not resume in the year. */
      leftDuringYear: DataTypes.BOOLEAN,
      /**
       * Member.servicePeriods clipped to the year. toDate is null only for a sitting member in
       * a year without annual totals.
       */
      periods: DataTypes.JSONB,
      /** At least one claim row, itemised or aggregate, is loaded for the member and year. */
      hasClaimRows: DataTypes.BOOLEAN,
      /** Generated: normalize_search_text(name). */
      searchName: DataTypes.TEXT,
      /** Generated: normalize_search_text of name and constituency, with a trigram index. */
      searchText: DataTypes.TEXT,
    },
    { tableName: 'member_years' },
  );
}
