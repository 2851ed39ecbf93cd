import { DataTypes } from 'sequelize';

/**
 * The postcodes of one sector that lie in one seat of one boundary set. "SW1A 1AA" is sector
 * "SW1A 1" and unit "AA". A postcode that is in no row is missing from the list.
 */
export function defineModel(database) {
  const PostcodeGroup = database.define(
    'PostcodeGroup',
    {
      sector: DataTypes.TEXT,
      boundarySet: DataTypes.SMALLINT,
      /** With boundarySet, identifies the Constituency. Null means outside every seat. */
      onsCode: DataTypes.TEXT,
      units: DataTypes.ARRAY(DataTypes.TEXT),
    },
    { tableName: 'postcode_groups' },
  );
  PostcodeGroup.removeAttribute('id');
}
